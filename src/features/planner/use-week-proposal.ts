import { useState } from 'react';
import { saveLocalValue } from '@/database/local-values';
import { getWeekday, listDates, type DateRange } from '@/domain/dates';
import { isSameCell } from '@/domain/meal-plan/cells';
import type { PlanRequest, Proposal } from '@/domain/planner/plan-request';
import { generateWeekPlan } from '@/domain/planner/week-plan';
import { useProfile } from '@/hooks/use-profile';
import { useToast } from '@/hooks/use-toast';
import { useWrite } from '@/hooks/use-write';
import { PLANNER_PREFERENCES, type PlannerPreferences } from './planner-preferences';
import type { WeekData } from './use-week-data';

type Edits = Required<Pick<PlanRequest, 'keptProposals' | 'replacedRecipeIds'>>;

type WeekProposal = {
  request: PlanRequest;
  proposals: Proposal[];
  preferences: PlannerPreferences;
  /** Changes only the proposals that the new preferences rule out. */
  updatePreferences: (changes: Partial<PlannerPreferences>) => void;
  /** Holds the current proposals in place when scores change. */
  keepProposals: () => void;
  replaceProposal: (proposal: Proposal) => void;
  replaceAllProposals: () => void;
};

export function useWeekProposal(week: DateRange, data: WeekData, initialPreferences: PlannerPreferences): WeekProposal {
  const { dietTags } = useProfile();
  const write = useWrite();
  const showToast = useToast();
  const [preferences, setPreferences] = useState(initialPreferences);
  const [edits, setEdits] = useState<Edits>({ keptProposals: [], replacedRecipeIds: [] });

  const request: PlanRequest = {
    ...data,
    ...edits,
    dietTags,
    cells: data.freeCells.filter(({ slot }) => preferences.slots.includes(slot)),
    busyDates: listDates(week).filter((date) => preferences.busyWeekdays.includes(getWeekday(date))),
    seed: week.startDate,
  };
  const proposals = generateWeekPlan(request);

  function keepProposals(): void {
    setEdits({ ...edits, keptProposals: proposals });
  }

  function updatePreferences(changes: Partial<PlannerPreferences>): void {
    const updatedPreferences = { ...preferences, ...changes };
    keepProposals();
    setPreferences(updatedPreferences);
    void write((writer) => saveLocalValue(writer, PLANNER_PREFERENCES, updatedPreferences));
  }

  function replaceProposal(proposal: Proposal): void {
    const replacedRecipeIds = [...edits.replacedRecipeIds, proposal.recipe.id];
    const otherProposals = proposals.filter((other) => !isSameCell(other, proposal));
    const keptProposals = generateWeekPlan({ ...request, keptProposals: otherProposals, replacedRecipeIds });
    const replacement = keptProposals.find((other) => isSameCell(other, proposal));

    if (replacement?.recipe.id === proposal.recipe.id) showToast({ message: 'No other recipe is left for that day.' });
    setEdits({ keptProposals, replacedRecipeIds });
  }

  function replaceAllProposals(): void {
    const proposedIds = proposals.map(({ recipe }) => recipe.id);
    setEdits({ keptProposals: [], replacedRecipeIds: [...edits.replacedRecipeIds, ...proposedIds] });
  }

  return { request, proposals, preferences, updatePreferences, keepProposals, replaceProposal, replaceAllProposals };
}
