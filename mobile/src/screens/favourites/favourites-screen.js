import Plus from 'lucide-react-native/icons/plus';
import Star from 'lucide-react-native/icons/star';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useFavourites } from '@/api/favourites';
import { ErrorBanner } from '@/components/banner';
import { Button } from '@/components/button';
import { Card } from '@/components/card';
import { ListRow } from '@/components/list-row';
import { placeIcon } from '@/components/place-icon';
import { Screen } from '@/components/screen';
import { EmptyState, ErrorState, LoadingState } from '@/components/states';
import { placeInFull } from '@/i18n/place-text';
import { FavouriteEditor } from './favourite-editor';

const BLANK = { label: '', place: null };

export function FavouritesScreen() {
  const { t } = useTranslation();
  const [editing, setEditing] = useState(null);
  return (
    <Screen
      title={t('places.favourites.title')}
      subtitle={t('places.favourites.subtitle')}
      footer={
        <Button icon={Plus} label={t('places.favourites.add')} onPress={() => setEditing(BLANK)} />
      }
    >
      <FavouriteList onEdit={setEditing} />
      {editing && <FavouriteEditor favourite={editing} onClose={() => setEditing(null)} />}
    </Screen>
  );
}

function FavouriteList({ onEdit }) {
  const { t } = useTranslation();
  const { favourites, error, refetch } = useFavourites();
  if (!favourites) return error ? <ErrorState error={error} onRetry={refetch} /> : <LoadingState />;
  return (
    <>
      <ErrorBanner error={error} onRetry={refetch} />
      {favourites.length === 0 ? (
        <EmptyState
          icon={Star}
          title={t('places.favourites.empty')}
          text={t('places.favourites.emptyText')}
        />
      ) : (
        <Card list>
          {favourites.map((favourite) => (
            <ListRow
              key={favourite.id}
              icon={placeIcon(favourite.place)}
              title={favourite.label}
              subtitle={placeInFull(t, favourite.place)}
              onPress={() => onEdit(favourite)}
            />
          ))}
        </Card>
      )}
    </>
  );
}
