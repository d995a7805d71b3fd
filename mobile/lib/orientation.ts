/** iPads and browsers turn by themselves. */
export async function letTabletTurn(): Promise<void> {}
