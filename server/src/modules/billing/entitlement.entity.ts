import { Column, Entity, PrimaryColumn } from 'typeorm';

@Entity('entitlements')
export class EntitlementEntity {
  @PrimaryColumn('uuid', { name: 'user_id' }) userId!: string;
  @Column('boolean') active!: boolean;
  @Column('text', { name: 'product_id' }) productId!: string;
  @Column('timestamptz', { name: 'expires_at', nullable: true }) expiresAt!: Date | null;
  @Column('text') source!: 'store';
}
