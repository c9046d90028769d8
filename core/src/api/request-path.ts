/** Substitutes `params` for the `:name` placeholders in `path`. */
export function buildRequestPath(path: string, params: Record<string, string> = {}): string {
  return path.replace(/:(\w+)/g, (_placeholder, name: string) => encodeURIComponent(params[name] ?? ''));
}
