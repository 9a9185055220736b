/** Gives the time in epoch milliseconds. Everything that expires reads this, never SQL's `now()`. */
export type Clock = () => number;
