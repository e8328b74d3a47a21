/** A browser keeps no copies: what it saves is the user's own download. */
export async function removeCopies(): Promise<void> {}
