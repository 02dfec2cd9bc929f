import { randomUUID } from 'node:crypto';
import { atom, createStore } from 'jotai/vanilla';
import { typedObservation } from '@/src/domain/compass/reading';
import { construct } from '@/src/domain/survey/construction';
import { prepareExport } from '@/src/services/export/exporter';
import { createPacer } from '@/src/services/export/pacer';
import { choicesSlot } from '@/src/services/export/slots';
import { createTranslator, speak } from '@/src/services/language/translator';
import { aBuilding, aProject, rowsOf } from './rows';
import { anAxis, aPoint, aRecord, ORIGIN, somePoints, SQUARE } from './survey';

export const ODD_NAME = '正厅 <&"\'> ]]> 🧭\u0007\u001b';
export const ODD_NAME_WRITTEN = '正厅 <&"\'> ]]> 🧭';

/** A project with one building, in rows that no store is behind. `add` returns the new row's id. */
export function aSite({ project, building } = {}) {
  const { rows, put } = rowsOf();
  let made = Date.parse('2026-03-01');
  function add(kind, fields) {
    const id = randomUUID();
    put(kind, id, fields, { createdAt: new Date(made++).toISOString() });
    return id;
  }
  const projectId = add('project', aProject({ origin: ORIGIN, ...project }));
  return { rows, add, projectId, buildingId: add('building', aBuilding({ projectId, ...building })) };
}

/** A 10 m square whose fourth corner was taped. */
export function tapedSquare() {
  const points = somePoints(SQUARE.slice(0, 3));
  const taped = { method: 'offsets', fromIds: [points[0].id, points[1].id], lengthsM: [0, 10], side: 'left' };
  return [
    ...points,
    aPoint([0, 10], { name: 'P4', ...construct(points, taped, points[2].capturedAt).value }),
  ];
}

/** A hall with that square, a facing and a reading, and a gate with an axis, two stakes and a check. */
export function aSurveyedSite(name = 'Gate') {
  const facing = { degrees: 182.6, north: 'magnetic', declinationDeg: -4.6 };
  const site = aSite({ building: { facing: { ...facing, source: 'typed', uncertaintyDeg: null } } });
  const { add, projectId, buildingId } = site;
  add('record', aRecord({ buildingId, points: tapedSquare() }));
  add('reading', {
    buildingId,
    ...typedObservation({ ...facing, degrees: 12.6 }, '2026-03-01T03:00:00.000Z'),
  });

  const gateId = add('building', aBuilding({ projectId, name, notes: name }));
  const points = [aPoint([25, -0.02, 0.5], { name }), aPoint([30, 0, 1], { name: '=1+1' })];
  const checks = [aPoint([30.03, 0.04, 1], { name: 'C1', ofId: points[1].id })];
  const axis = anAxis(90, aPoint([20, 0], { name: 'A1' }));
  add('record', aRecord({ buildingId: gateId, name, type: 'stakeout', axis, points, checks }));
  return { ...site, gateId };
}

/** Runs the real exporter, and resolves to the file that it shares. A PDF's content is its HTML. */
export async function exportOf(site, format, settings = {}) {
  const { language = 'en', tier = 'svip', grid = null, buildingId, options, images, printer } = settings;
  const translator = createTranslator();
  await speak(translator, language);
  let shared;
  const account = {
    translator,
    images,
    state: createStore(),
    store: { rowsAtom: atom(site.rows) },
    membership: { tierAtom: atom(tier) },
    settings: { get: ({ initial }) => initial },
    export: {
      printer: {
        print: async (html) => html,
        serifUri: async () => 'serif.otf',
        repeatsTableHeads: true,
        ...printer,
      },
    },
    shareFile: async (file) => void (shared = file),
  };
  const request = {
    scope: {
      project: site.rows.get('project', site.projectId),
      building: site.rows.get('building', buildingId),
    },
    options: { ...choicesSlot.initial, ...options },
    declinationDeg: null,
    format,
    grid,
  };
  const pacer = settings.pacer ?? createPacer(() => undefined, new AbortController().signal);
  const { missingPictures, handOver } = await prepareExport(account, request, pacer);
  await handOver();
  return { ...shared, missingPictures };
}
