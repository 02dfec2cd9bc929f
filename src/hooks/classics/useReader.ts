import { useEffect, useEffectEvent } from 'react';
import { overlaps, type Span } from '@/src/domain/classics/passages';
import type { ShelfBook } from './useCatalogue';
import type { FollowedHit } from './useHits';
import { useHitTrail, type HitTrail } from './useHitTrail';
import { useMarking, type Marking } from './useMarking';
import type { PlacedNote } from './useNotes';
import { usePlayer, type Player } from './usePlayer';
import { useReadingPlace, type ReadingPlace } from './useReadingPlace';
import { useSelection, type Selecting } from './useSelection';

export interface Mark extends Span {
  kind: 'highlight' | 'note' | 'spoken' | 'hit' | 'selection';
}

export interface OpenReader {
  place: ReadingPlace;
  selecting: Selecting;
  marking: Marking;
  trail: HitTrail;
  player: Player;
  /** Bottom first. */
  marks: Mark[];
  /** Moves the selection's end there, reads aloud from there, or opens the note that is there. */
  tap(character: Span): void;
}

const markOf = (kind: Mark['kind'], span?: Span | null): Mark[] =>
  span ? [{ kind, start: span.start, end: span.end }] : [];

export function useReader(
  book: ShelfBook,
  notes: PlacedNote[],
  opening?: Span,
  firstHit?: FollowedHit,
): OpenReader {
  const place = useReadingPlace(book, opening);
  const selecting = useSelection();
  const marking = useMarking(book, place.stretch.passages, selecting.selector.clear);
  const trail = useHitTrail(book, firstHit, place.goTo);
  const player = usePlayer(book);
  const sentence = player.narration?.sentence;

  const follow = useEffectEvent((span: Span) => !selecting.span && span.end > span.start && place.goTo(span));
  useEffect(() => void (sentence && follow(sentence)), [sentence]);

  function tap(character: Span): void {
    if (selecting.span) selecting.selector.extend(character);
    else if (player.narration?.playing) player.play(character.start);
    else marking.edit(notes.findLast((note) => note.place && overlaps(note.place, character)));
  }

  const marks = [
    ...notes.flatMap((note) => markOf(note.note ? 'note' : 'highlight', note.place)),
    ...markOf('spoken', sentence),
    ...markOf('hit', trail.hit),
    ...markOf('selection', selecting.span),
  ];
  return { place, selecting, marking, trail, player, marks, tap };
}
