/** Network errors, then PostgreSQL's classes for connections, deadlocks, resources and shutdown. */
const PASSING_CODE =
  /^(E(CONN\w+|PIPE|TIMEDOUT|NOTFOUND|AI_AGAIN|HOSTUNREACH|NETUNREACH)|(08|40|53|57)\w{3})$/;
/** `pg` and TypeORM give these no code. */
const PASSING_MESSAGE =
  /^(Connection terminated|timeout exceeded when trying to connect|Client .* not queryable|Query runner already released)/;

interface DriverError {
  code?: string;
  message?: string;
  constraint?: string;
}

/** Whether the same call may well work in a moment. */
export function isDatabaseUnavailable(error: unknown): boolean {
  const { code = '', message = '' } = Object(error) as DriverError;
  return PASSING_CODE.test(code) || PASSING_MESSAGE.test(message);
}

/** Whether a write lost a race with the deletion of the account in its `user_id` column. */
export function isAccountGone(error: unknown): boolean {
  const { code, constraint = '' } = Object(error) as DriverError;
  return code === '23503' && constraint.endsWith('_user_id_fkey');
}
