import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { RecordListPage } from '@/components/care/RecordListPage';
import { LinkRow } from '@/components/kit/LinkRow';
import { localDateOf } from '@/domain/calendar';
import { openRecord } from '@/lib/care/actions';
import { describeReactions } from '@/lib/care/describe';
import { allergicMeal, foodsOf, inListOrder, type Food } from '@/lib/care/foods';
import { useBaby } from '@/lib/family/babies';
import { useStored } from '@/lib/kit/live/queries';
import { formatDate } from '@/lib/kit/text/format';

function FoodRow({ food }: { food: Food }): ReactElement {
  const { t } = useTranslation();
  const { name, count, first } = food;
  const eaten = t('care.foods.eaten', { count, date: formatDate(localDateOf(first.time), 'short') });
  return (
    <LinkRow
      title={name}
      detail={[eaten, describeReactions(food)].filter(Boolean).join('\n')}
      onPress={() => openRecord((allergicMeal(food) ?? first).id)}
    />
  );
}

export default function Foods(): ReactElement {
  const { id } = useBaby();
  const foods = useStored(['record'], ['foods', id], async (db) => inListOrder(await foodsOf(db, id)));
  return (
    <RecordListPage
      list="foods"
      type="solids"
      icon="nutrition-outline"
      items={foods}
      renderItem={(food) => <FoodRow food={food} />}
    />
  );
}
