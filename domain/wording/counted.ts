/** Such as "1 day" or "1,20,000 records". */
export function counted(count: number, noun: string, plural: string = `${noun}s`): string {
  return `${count.toLocaleString('en-IN')} ${count === 1 ? noun : plural}`;
}
