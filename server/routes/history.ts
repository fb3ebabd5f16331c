import { Router, type Request } from 'express';
import * as v from 'valibot';
import { idField, instantField } from '../../domain/fields';
import { dateRangeSchema } from '../../domain/figures/dateRange';
import type { Records } from '../../domain/RecordStore';
import { readShifts } from '../db/history';
import { readDashboard } from '../history/dashboard';
import { readExportPage, readWholeShift } from '../history/shiftRecords';
import { parse } from '../problems';
import { supervisorOrManager, type Backend } from './callers';

export function historyRoutes(backend: Backend): Router {
  /** Also lets the shift clock do whatever it has due, so that no shift reads as open past its close. */
  async function admit(request: Request): Promise<{ orgId: string; records: Records }> {
    const { orgId, head } = await supervisorOrManager(backend, request);
    return { orgId, records: (await backend.lanes.of(orgId).read(head)).records };
  }

  return Router()
    .get('/history/shifts', async (request, response) => {
      const { orgId } = await admit(request);
      const shift = await readShifts(backend.db, orgId, parse(dateRangeSchema, request.query));
      response.json({ changes: { shift } });
    })
    .get('/history/shifts/:id', async (request, response) => {
      const { orgId } = await admit(request);
      response.json(await readWholeShift(backend, orgId, parse(idField, request.params.id)));
    })
    .get('/history/dashboard', async (request, response) => {
      const { orgId, records } = await admit(request);
      const { query } = request;
      const range = 'from' in query || 'to' in query ? parse(dateRangeSchema, query) : undefined;
      response.json(await readDashboard(backend, orgId, records, range));
    })
    .get('/history/records', async (request, response) => {
      const { orgId } = await admit(request);
      const after = parse(v.optional(instantField), request.query.after);
      response.json(await readExportPage(backend, orgId, parse(dateRangeSchema, request.query), after));
    });
}
