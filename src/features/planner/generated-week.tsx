import { router } from 'expo-router';
import ChefHat from 'lucide-react-native/icons/chef-hat';
import Shuffle from 'lucide-react-native/icons/shuffle';
import { useState } from 'react';
import { Button } from '@/components/button';
import { Card } from '@/components/card';
import { EmptyState } from '@/components/empty-state';
import { ListRow } from '@/components/list-row';
import { StackScrollView } from '@/components/screens/stack-scroll-view';
import { updateProfile } from '@/database/repositories/profiles';
import type { DateRange } from '@/domain/dates';
import { formatCell, listFreeCells } from '@/domain/meal-plan/cells';
import { buildPlanEntry } from '@/domain/meal-plan/meals';
import { formatCount } from '@/domain/numbers';
import type { Proposal } from '@/domain/planner/plan-request';
import { explainProposals } from '@/domain/planner/reasons';
import { useIngredientTable } from '@/features/ingredients/use-ingredient-table';
import { useProfile } from '@/hooks/use-profile';
import { useToday } from '@/hooks/use-today';
import { useWrite } from '@/hooks/use-write';
import { AcceptButton, type AcceptEntries } from './accept-button';
import { NextWeekOffer } from './next-week-offer';
import { NoFittingRecipes } from './no-fitting-recipes';
import { NoFreeCells } from './no-free-cells';
import type { PlannerPreferences } from './planner-preferences';
import { PreferenceFields } from './preference-fields';
import type { WeekData } from './use-week-data';
import { useWeekProposal } from './use-week-proposal';
import { WeekPreview } from './week-preview';

type Props = { week: DateRange; data: WeekData; initialPreferences: PlannerPreferences; onAccept: AcceptEntries };

export function GeneratedWeek({ week, data, initialPreferences, onAccept }: Props) {
  const today = useToday();
  const { defaultServings } = useProfile();
  // Quick taps on the stepper arrive before the stored value is read back.
  const [servings, setServings] = useState(defaultServings);
  const write = useWrite();
  const ingredientTable = useIngredientTable();
  const weekProposal = useWeekProposal(week, data, initialPreferences);
  const { request, proposals, preferences } = weekProposal;

  function openRecipe({ recipe, date, slot }: Proposal): void {
    // Favouriting or adding the recipe there changes the scores, and must not change the other proposals.
    weekProposal.keepProposals();
    router.navigate({ pathname: '/recipes/[id]', params: { id: recipe.id, date, slot } });
  }

  function changeServings(value: number): void {
    setServings(value);
    void write((writer) => updateProfile(writer, { defaultServings: value }));
  }

  const fields = (
    <PreferenceFields
      preferences={preferences}
      onChange={weekProposal.updatePreferences}
      servings={servings}
      onServingsChange={changeServings}
    />
  );
  if (proposals.length === 0) {
    return (
      <StackScrollView>
        {fields}
        <NoProposals hasSlots={preferences.slots.length > 0} hasFreeCells={request.cells.length > 0} />
      </StackScrollView>
    );
  }

  const unfilledCells = listFreeCells(request.cells, proposals);
  const items = explainProposals(proposals, request, ingredientTable).map((proposal) => ({
    entry: buildPlanEntry({ ...proposal, id: `${proposal.date}-${proposal.slot}`, servings }),
    caption: proposal.reason,
    onOpen: () => openRecipe(proposal),
    onReplace: () => weekProposal.replaceProposal(proposal),
  }));

  return (
    <StackScrollView footer={<AcceptButton items={items} onAccept={onAccept} />}>
      <NextWeekOffer />
      {fields}
      {unfilledCells.length > 0 && (
        <Card>
          <ListRow
            icon={ChefHat}
            title={`No recipe fits ${formatCount(unfilledCells.length, 'meal')}`}
            subtitle={`Write your own for ${unfilledCells.map((cell) => formatCell(cell, today)).join(', ')}.`}
            onPress={() => router.navigate('/recipe-editor')}
          />
        </Card>
      )}
      <WeekPreview items={items} data={data} />
      <Button label="Try other meals" icon={Shuffle} variant="outline" onPress={weekProposal.replaceAllProposals} />
    </StackScrollView>
  );
}

function NoProposals({ hasSlots, hasFreeCells }: { hasSlots: boolean; hasFreeCells: boolean }) {
  if (!hasSlots) return <EmptyState illustration="plan" title="Which meals?" message="Choose at least one above." />;
  return hasFreeCells ? <NoFittingRecipes /> : <NoFreeCells />;
}
