/** On a phone nothing else holds the database, so a failure would only come again. */
export function retryOpening(): boolean {
  return false;
}

export async function beginOpening(): Promise<void> {}

export async function finishOpening(): Promise<void> {}
