/** A phone's own controls and navigation already behave as its owner expects. */
export function followBrowser(): void {}
