import type { Position } from '@/src/contract/common';
import { CodedError, notLoaded } from '@/src/domain/errors';
import { dossierOf, titleOf, type Scope } from '@/src/domain/export/dossier';
import type { Grid } from '@/src/domain/export/grid';
import { zoneOf, type GridChoice } from '@/src/domain/export/zones';
import { unlocks } from '@/src/domain/membership/tiers';
import { formatDay } from '@/src/domain/text/dates';
import type { Account } from '../features';
import { areaInMuSetting } from '../settings';
import { formats, type FormatId } from './formats';
import type { FormatOptions } from './job';
import type { Pacer } from './pacer';
import { exportWords } from './words';

export interface ExportRequest {
  scope: Scope;
  format: FormatId;
  options: FormatOptions;
  grid: GridChoice | null;
  /** Serves the directions that were saved without one. */
  declinationDeg: number | null;
}

export interface PreparedExport {
  /** How many pictures were left out because this device lacks them and could not fetch them. */
  missingPictures: number;
  /** Opens the share sheet or the print dialog, or downloads. */
  handOver(): Promise<void>;
}

function assertUnlocked({ state, membership }: Account, { format, grid }: ExportRequest): void {
  const tier = state.get(membership.tierAtom);
  const needed = [formats[format].feature, grid && ('gridCoordinates' as const)];
  if (needed.some((feature) => feature && !unlocks(tier, feature))) throw new CodedError('common.forbidden');
}

async function gridFor(choice: GridChoice | null, origin: Position | null): Promise<Grid | null> {
  if (!choice || !origin) return null;
  const { gridAt } = await import('@/src/domain/export/grid').catch(notLoaded);
  return gridAt(zoneOf(choice, origin), origin);
}

/** Writes an export from this device's rows. It needs no network. */
export async function prepareExport(
  account: Account,
  request: ExportRequest,
  pacer: Pacer,
): Promise<PreparedExport> {
  assertUnlocked(account, request);
  await pacer.rest();

  const { printer } = account.export;
  const { mimeType, printed, write } = formats[request.format];
  const dossier = dossierOf(account.state.get(account.store.rowsAtom), request.scope, request.declinationDeg);
  const madeAt = new Date();
  let missingPictures = 0;
  pacer.expect(dossier.records.length);

  const written = await write({
    dossier,
    grid: await gridFor(request.grid, dossier.origin),
    options: request.options,
    words: exportWords(account.translator, account.settings.get(areaInMuSetting)),
    madeAt,
    pacer,
    printer,
    pictureOf: (image, longestSide) =>
      account.images.dataUri(image, longestSide).catch(() => {
        missingPictures++;
        return null;
      }),
  });
  await pacer.rest();

  return {
    missingPictures,
    async handOver() {
      const title = `${titleOf(dossier)} ${formatDay(madeAt)}`;
      const content = printed ? await printer.print(String(written), title) : written;
      if (content) await account.shareFile({ title, extension: request.format, mimeType, content });
    },
  };
}
