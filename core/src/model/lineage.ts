export interface Lineage {
  /**
   * Changes when the server's database is restored or fails over, and so may lack records that it
   * once acknowledged. Compare it for equality only.
   */
  lineage: string;
}
