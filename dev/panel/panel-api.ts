import { PANEL_API_PATH } from './panel-protocol';

export async function callPanelApi<Reply>(path: string, method: 'GET' | 'POST' = 'GET'): Promise<Reply> {
  const response = await fetch(PANEL_API_PATH + path, { method });
  if (!response.ok) throw new Error(`${method} ${path} returned status ${response.status}`);
  return (await response.json()) as Reply;
}
