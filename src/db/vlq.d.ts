// The package's `exports` leaves its own typings out.
declare module 'vlq' {
  export function encode(numbers: number[]): string;
  export function decode(text: string): number[];
}
