import { endpoints } from '@sdc/contracts';
import { registerEndpoint, type HttpApp } from '../../http/register-endpoint';
import type { HistoryService } from './history.service';

export function registerHistoryRoutes(app: HttpApp, historyService: HistoryService): void {
  registerEndpoint(app, endpoints.getHistory, async ({ userId, params, query, reply }) => {
    const request = { userId, nodeId: params.nodeId };
    if (query.format === 'json') return historyService.getHistory(request, query);

    const csvStream = await historyService.exportCsv(request, query);
    reply.type('text/csv; charset=utf-8');
    reply.header('content-disposition', 'attachment; filename="history.csv"');
    return csvStream;
  });
}
