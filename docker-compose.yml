name: companion

services:
  postgres:
    image: postgres:17-alpine
    restart: unless-stopped
    environment:
      POSTGRES_USER: companion
      POSTGRES_PASSWORD: ${POSTGRES_PASSWORD:?Set POSTGRES_PASSWORD in .env}
    volumes:
      - database:/var/lib/postgresql/data
    healthcheck:
      # Over TCP, since the first start runs a temporary server on the Unix socket alone.
      test: ['CMD', 'pg_isready', '-h', '127.0.0.1', '-U', 'companion']
      interval: 5s
      timeout: 5s
      retries: 10

  server:
    build: .
    restart: unless-stopped
    init: true
    # A coach reply in flight can take 25 seconds.
    stop_grace_period: 30s
    depends_on:
      postgres:
        condition: service_healthy
    env_file: .env
    environment:
      NODE_ENV: production
      HOST: 0.0.0.0
      PORT: 3000
      DATABASE_URL: postgres://companion@postgres/companion
      PGPASSWORD: ${POSTGRES_PASSWORD}
      TRUST_PROXY: ${TRUST_PROXY:-1}
    # Plain HTTP, for a TLS proxy on this host.
    ports:
      - '127.0.0.1:3000:3000'

volumes:
  database:
