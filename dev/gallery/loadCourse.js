import { loadCalculator } from '@/Components/Calculator';
import { loadTypesetter } from '@/Components/Math';
import { openPack } from '@/course';

async function fetchOk(url) {
  const response = await fetch(url);
  if (!response.ok) throw new Error(`${url} answered ${response.status}. Is the course built?`);
  return response;
}

async function fetchPack(apiUrl) {
  const latest = await (await fetchOk(`${apiUrl}/packs/en/latest`)).json();
  const file = await fetchOk(latest.url);
  return new Uint8Array(await file.arrayBuffer());
}

/** The built English course, once everything that draws it has loaded too. */
export async function loadCourse(apiUrl) {
  const [bytes] = await Promise.all([fetchPack(apiUrl), loadTypesetter(), loadCalculator()]);
  return openPack(bytes);
}
