import { getServiceActions, type Node, type Scene } from '@sdc/contracts';
import { shallow } from 'zustand/vanilla/shallow';
import type { NodeStoreState } from '../nodes/node-store';
import { buildRoomSections } from '../preferences/room-sections';
import type { KeyValueStorage } from '../storage/stored-value';
import { getPageKey, NODES_PER_PAGE, SCENES_KEY, type FirstPage, type Page } from './cache-format';

/** Android cannot read a row above 2 MB, and a UTF-16 code unit takes up to 3 bytes there. */
export const MAX_PAGE_LENGTH = 600_000;
/** localStorage holds about 5 million code units, and the session record must fit too. */
export const MAX_CACHE_LENGTH = 4_000_000;
const EMPTY_PAGE_TEXT = JSON.stringify({ nodes: [] } satisfies Page);

/** Saves `state`, and awaits `yieldThread` after each page that it had to write. */
type CacheWriter = (state: NodeStoreState, yieldThread: () => Promise<void>) => Promise<void>;

/** A restricted service may hold a credential, and the cache is not encrypted. */
function omitRestrictedServices(node: Node): Node {
  const services = node.services.filter(({ type }) => getServiceActions(type).read === 'read');
  return { ...node, services };
}

function buildPages(state: NodeStoreState): [FirstPage, ...Page[]] {
  const { directory, nodesById, rooms, summary, shareRequests, notifications, preferences } = state;
  const nodeIds = new Set([
    ...preferences.favorites.map(({ nodeId }) => nodeId),
    ...buildRoomSections(directory, rooms, preferences).flatMap(({ blocks }) =>
      blocks.map(({ node }) => node.id),
    ),
  ]);
  const nodes = [...nodeIds].flatMap((nodeId) => nodesById.get(nodeId) ?? []);
  const pageCount = Math.ceil(nodes.length / NODES_PER_PAGE);
  const [firstPage = { nodes: [] }, ...otherPages] = Array.from(
    { length: pageCount },
    (_unused, index) => ({
      nodes: nodes.slice(index * NODES_PER_PAGE, (index + 1) * NODES_PER_PAGE),
    }),
  );
  const syncedAt = state.dataStatus === 'live' ? new Date().toISOString() : state.syncedAt;
  return [
    {
      ...firstPage,
      pageCount,
      syncedAt,
      rooms,
      summary,
      shareRequests,
      notifications,
      preferences,
    },
    ...otherPages,
  ];
}

/** Omits the largest scenes if not all fit in a page. */
function serializeScenes(scenes: readonly Scene[]): string {
  let length = 1;
  const texts = scenes
    .map((scene) => JSON.stringify(scene))
    .sort((first, second) => first.length - second.length)
    .filter((text) => (length += text.length + 1) <= MAX_PAGE_LENGTH);
  return `[${texts.join()}]`;
}

export function createCacheWriter(storage: KeyValueStorage): CacheWriter {
  const savedPages: { nodes: Node[]; length: number }[] = [];
  let savedScenes: { scenes: readonly Scene[]; length: number } | undefined;

  async function saveScenes(scenes: readonly Scene[]) {
    const text = serializeScenes(scenes);
    await storage.setItem(SCENES_KEY, text).catch(() => storage.removeItem(SCENES_KEY));
    return { scenes, length: text.length };
  }

  /** A page that does not fit is emptied, since its old content may hold a revoked node. */
  async function savePage(pageIndex: number, page: Page, maxLength: number) {
    const key = getPageKey(pageIndex);
    const fullText = JSON.stringify({ ...page, nodes: page.nodes.map(omitRestrictedServices) });
    const text = fullText.length <= maxLength ? fullText : EMPTY_PAGE_TEXT;
    await storage.setItem(key, text).catch(() => storage.setItem(key, EMPTY_PAGE_TEXT));
    return { nodes: page.nodes, length: text.length };
  }

  async function removePagesFrom(firstPageIndex: number) {
    savedPages.splice(firstPageIndex);
    for (let index = firstPageIndex; (await storage.getItem(getPageKey(index))) !== null; index++) {
      await storage.removeItem(getPageKey(index));
    }
  }

  return async (state, yieldThread) => {
    const pages = buildPages(state);
    if (savedScenes?.scenes !== state.scenes) savedScenes = await saveScenes(state.scenes);
    let remainingLength = MAX_CACHE_LENGTH - savedScenes.length;
    for (const [pageIndex, page] of pages.entries()) {
      let savedPage = savedPages[pageIndex];
      if (savedPage === undefined || pageIndex === 0 || !shallow(savedPage.nodes, page.nodes)) {
        savedPage = await savePage(pageIndex, page, Math.min(MAX_PAGE_LENGTH, remainingLength));
        savedPages[pageIndex] = savedPage;
        await yieldThread();
      }
      remainingLength -= savedPage.length;
    }
    await removePagesFrom(pages.length);
  };
}
