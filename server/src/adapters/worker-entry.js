// JavaScript, because a worker thread cannot load TypeScript until the loader is registered.
import { register } from 'tsx/esm/api';

register();

export default async function runTask({ moduleUrl, input }) {
  const { default: task } = await import(moduleUrl);
  return task.run(input);
}
