import { useMemo, useState } from 'react';
import type { Bearing } from '@/src/contract/common';
import type { ChartPayload, SchoolId } from '@/src/contract/study';
import type { Calendar } from '@/src/domain/calendar/calendar';
import { CHINA_UTC_OFFSET } from '@/src/domain/calendar/limits';
import { neighboursOf, type Neighbour } from '@/src/domain/schools/neighbours';
import { schools } from '@/src/services/study/schools';
import type { SchoolInputs } from '@/src/services/study/schools/school';
import { useAction, type Action } from '../useAction';
import type { ApiQuery } from '../useApi';
import { useAccount } from '../useServices';
import { useCalendar } from './useCalendar';
import type { FacingEntry } from './useFacingEntry';
import { useStudyWords } from './useStudyWords';

export interface ChartDraft {
  inputs: SchoolInputs;
  change(inputs: SchoolInputs): void;
  calendar: ApiQuery<Calendar>;
  /** The chart on show, which may be a neighbour's. */
  payload: ChartPayload | null;
  neighbours: Neighbour[];
  shownNeighbour: Neighbour | undefined;
  showNeighbour(neighbour?: Neighbour): void;
  /** Writes the completion date to the building. */
  keepCompletion: Action<[buildingId: string, day: string]>;
}

const turnedTo = (payload: ChartPayload, degrees: number): ChartPayload => ({
  ...payload,
  facing: { ...payload.facing, degrees },
});

/** What was entered for one building does not carry over to the next, which brings its own date. */
function useInputs({ building }: FacingEntry, saved?: ChartPayload): Pick<ChartDraft, 'inputs' | 'change'> {
  const [typed, setTyped] = useState<SchoolInputs>((saved && schools[saved.school].inputsOf?.(saved)) ?? {});
  const [buildingId, setBuildingId] = useState(building?.id);
  if (buildingId !== building?.id) {
    setBuildingId(building?.id);
    setTyped({ born: typed.born, sex: typed.sex, visiting: typed.visiting });
  }
  const day = building?.completedOn;
  const inputs = useMemo(
    () => ({ completed: day ? { day, time: null, utcOffsetHours: CHINA_UTC_OFFSET } : null, ...typed }),
    [day, typed],
  );
  return { inputs, change: (changes) => setTyped({ ...typed, ...changes }) };
}

/** A chart that follows its inputs. `schoolId` is null for a school that is locked. */
export function useChartDraft(
  schoolId: SchoolId | null,
  entry: FacingEntry,
  saved?: ChartPayload,
): ChartDraft {
  const { store } = useAccount();
  const words = useStudyWords();
  const { inputs, change } = useInputs(entry, saved);
  const [tried, setTried] = useState<{ of: Bearing | null; degrees?: number }>();
  const school = schoolId && schools[schoolId];
  const calendar = useCalendar(!!school?.needsCalendar?.(inputs));
  const { facing, errorDeg } = entry;

  const own = useMemo(
    () => facing && school && school.payloadOf({ facing, errorDeg }, inputs, calendar.data),
    [school, facing, errorDeg, inputs, calendar.data],
  );
  const neighbours = useMemo(() => {
    if (!own) return [];
    const { resultOf } = schools[own.school];
    return neighboursOf(own.facing.degrees, own.errorDeg, (degrees) =>
      resultOf(turnedTo(own, degrees), words),
    );
  }, [own, words]);
  const shownNeighbour = neighbours.find(({ degrees }) => tried?.of === facing && degrees === tried.degrees);

  return {
    inputs,
    change,
    calendar,
    payload: own && shownNeighbour ? turnedTo(own, shownNeighbour.degrees) : own,
    neighbours,
    shownNeighbour,
    showNeighbour: (neighbour) => setTried({ of: facing, degrees: neighbour?.degrees }),
    keepCompletion: useAction((id, completedOn) => store.update('building', id, { completedOn })),
  };
}
