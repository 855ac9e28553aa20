/** Lower-case words and numbers, with " ;" at the end of each clause. */
export function normalize(text: string): string {
  return text
    .toLowerCase()
    .replace(/['’‘`]/g, '')
    .replace(/mg\s*(?:\/|per)\s*(?:dl|decilit\w+)/g, ' mgdl ')
    .replace(/mmol\s*\/\s*l/g, ' mmol ')
    .replace(/(\d),(\d)/g, '$1.$2')
    .replace(/(\d)([a-z])/g, '$1 $2')
    .replace(/\.(?!\d)|[,;!?\n]/g, ' ; ')
    .replace(/[^a-z0-9.;:%]+/g, ' ')
    .trim();
}
