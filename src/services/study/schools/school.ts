import type { Bearing } from '@/src/contract/common';
import type { ChartedFacing, ChartPayload, Moment, Person, SolarMonth } from '@/src/contract/study';
import type { Calendar } from '@/src/domain/calendar/calendar';
import type { PaidFeature } from '@/src/domain/membership/tiers';
import type { Method } from '@/src/domain/schools/xuanKong';
import type { ReportLine, ReportSection } from '../report';
import type { Words } from '../words';

/** What the schools ask for besides the facing. It is one value, so that a change of school loses nothing. */
export interface SchoolInputs {
  /** From the north that it was given in, which the table may since have left. */
  waterExit?: Bearing | null;
  period?: number | null;
  completed?: Moment | null;
  method?: Method | null;
  visiting?: SolarMonth;
  born?: Moment | null;
  sex?: Person['sex'];
}

export interface School<Payload extends ChartPayload = ChartPayload> {
  icon: ReportSection['icon'];
  paid?: PaidFeature;
  needsCalendar?(inputs: SchoolInputs): boolean;
  /** Null while something that the chart cannot do without is missing. */
  payloadOf(facing: ChartedFacing, inputs: SchoolInputs, calendar?: Calendar): Payload | null;
  /** The inputs that give a saved chart again. */
  inputsOf?(payload: Payload): SchoolInputs;
  /** The result in a few words. Where it changes with the facing, there is a boundary. */
  resultOf(payload: Payload, words: Words): string;
  inputLines?(payload: Payload, words: Words): ReportLine[];
  sections(payload: Payload, words: Words): ReportSection[];
}
