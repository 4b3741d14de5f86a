import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { ItemPhoto } from '../../components/trips/ItemPhoto';
import { FormField } from '../../components/ui/fields/FormField';
import { Row, rowItem } from '../../components/ui/layout/Row';
import { ActionButton } from '../../components/ui/primitives/ActionButton';
import { IconButton } from '../../components/ui/primitives/IconButton';
import type { PhotoDraft } from '../../hooks/items/usePhotoDraft';
import { space } from '../../theme/tokens';

const SOURCE_ICONS = {
  camera: 'camera-outline',
  gallery: 'image-outline',
} as const;

export function PhotoField({ photo }: { photo: PhotoDraft }) {
  const { t } = useTranslation();
  return (
    <FormField label={t('item.photo')} error={photo.error}>
      {photo.file && (
        <View>
          <ItemPhoto
            file={photo.file}
            resizeMode="contain"
            style={styles.photo}
          />
          <View style={styles.removeButton}>
            <IconButton
              icon="trash-can-outline"
              label={t('itemEditor.removePhoto')}
              onPress={photo.removePhoto}
            />
          </View>
        </View>
      )}
      <Row>
        {photo.sources.map(source => (
          <ActionButton
            key={source}
            variant="secondary"
            icon={SOURCE_ICONS[source]}
            label={t(`itemEditor.photoSources.${source}`)}
            onPress={() => photo.pickPhoto(source)}
            style={rowItem.grow}
          />
        ))}
      </Row>
    </FormField>
  );
}

const styles = StyleSheet.create({
  photo: { aspectRatio: 2 },
  removeButton: { position: 'absolute', top: space.sm, right: space.sm },
});
