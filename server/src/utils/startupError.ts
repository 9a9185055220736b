/** Something the operator can put right. Its one sentence is printed in place of a stack trace. */
export class StartupError extends Error {}
