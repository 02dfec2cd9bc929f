import type { Axis, Measurement, RecordType } from '@/src/contract/survey';
import type { Slot } from '../storage/savedValues';

/** Captured points that are not a record yet. The record takes the draft's id, so none is saved twice. */
export interface Draft extends Measurement {
  id: string;
  /** Null until a building is chosen. */
  buildingId: string | null;
}

export const DRAFTS = 'survey.draft';
/** Each draft has a key of its own, so that no browser tab writes over another's. */
export const draftSlot = (id: string): Slot<Draft | undefined> => ({
  key: `${DRAFTS}/${id}`,
  initial: undefined,
});

export const measureTypeSlot: Slot<RecordType> = { key: 'survey.measureType', initial: 'area' };
export const toleranceSlot: Slot<number> = { key: 'survey.toleranceM', initial: 0.02 };

/** The axis being staked. */
export const axisSlot: Slot<{ axis: Axis; buildingId: string | null } | null> = {
  key: 'survey.axis',
  initial: null,
};
