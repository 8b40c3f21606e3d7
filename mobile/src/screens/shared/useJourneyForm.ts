import { cheapestRow, rankTrip } from '@mennyi/pricing';
import { useState } from 'react';
import { useJourneys } from '../../context/JourneysContext';
import { usePreparedList, usePriceList } from '../../context/PricesContext';
import { isSpent, useAttempt, type Attempt } from '../../hooks/useAttempt';
import { useProfile } from '../../hooks/useEstimates';
import {
  nameProblem,
  tripOf,
  type Journey,
  type JourneyDraft,
  type NameProblem,
  type TripInput,
} from '../../lib/journey';
import { namesOf } from '../../lib/names';
import { typedTimes } from '../../lib/typed';

export interface JourneyForm {
  name: string;
  setName: (name: string) => void;
  /** A new journey's empty name counts only after a try at saving. */
  problem: NameProblem | null;
  times: string;
  setTimes: (text: string) => void;
  /** False while a field shows a fault. */
  valid: boolean;
  saving: Attempt;
  save: (input: TripInput, categories: string[], onSaved: () => void) => void;
}

/** What a journey has besides its trip, and the saving of a new one or of `existing`. */
export function useJourneyForm(existing?: Journey): JourneyForm {
  const { journeys, add, edit } = useJourneys();
  const list = usePriceList();
  const prepared = usePreparedList();
  const profile = useProfile();
  const [name, setName] = useState(existing?.name ?? '');
  const [times, setTimes] = useState(String(existing?.timesPerMonth ?? 0));
  const [tried, setTried] = useState(existing !== undefined);
  const saving = useAttempt();
  // Once it is saved, a new journey would find its own name taken.
  const problem = isSpent(saving) ? null : nameProblem(name, journeys, existing?.id);
  const timesPerMonth = typedTimes(times);

  const save: JourneyForm['save'] = (input, categories, onSaved) => {
    setTried(true);
    if (problem || timesPerMonth === null || isSpent(saving)) {
      return;
    }
    const cheapest = cheapestRow(rankTrip(prepared, tripOf(input), profile), categories);
    const draft: JourneyDraft = {
      ...input,
      name,
      categories,
      timesPerMonth,
      names: namesOf(list, input.trip, existing?.names),
      lastCheapestHuf: cheapest?.totalHuf ?? null,
      lastCalcVersion: list.version,
    };
    saving.run(existing ? edit(existing.id, draft) : add(draft), onSaved);
  };

  const shownProblem = problem === 'empty' && !tried ? null : problem;
  const valid = shownProblem === null && timesPerMonth !== null;
  return { name, setName, problem: shownProblem, times, setTimes, valid, saving, save };
}
