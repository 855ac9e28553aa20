import { serveBuild } from '../../scripts/browser';

export default async function serve() {
  const { url, stop } = await serveBuild();
  process.env.DAWNLINE_URL = url;
  return stop;
}
