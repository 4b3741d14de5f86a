import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Image,
  StyleSheet,
  View,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { useImageUri, type PhotoFile } from '../../hooks/items/usePhotoFile';
import { createStyleHook } from '../../theme/appTheme';
import { radius } from '../../theme/tokens';
import { Icon } from '../ui/primitives/Icon';

interface ItemPhotoProps {
  file: PhotoFile;
  resizeMode?: 'cover' | 'contain';
  style: StyleProp<ViewStyle>;
}

/** Displays a placeholder when the file is missing or unreadable. */
export function ItemPhoto({
  file,
  resizeMode = 'cover',
  style,
}: ItemPhotoProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { data: uri, isError } = useImageUri(file);
  const [failedUri, setFailedUri] = useState<string | null>(null);
  const isMissing = isError || uri === failedUri;
  return (
    <View
      accessible
      role="img"
      aria-label={isMissing ? t('item.photoMissing') : t('item.itemPhoto')}
      style={[styles.frame, style]}
    >
      {isMissing && <Icon name="image-off-outline" color="mutedText" />}
      {!isMissing && uri !== undefined && (
        <Image
          source={{ uri }}
          resizeMode={resizeMode}
          onError={() => setFailedUri(uri)}
          style={StyleSheet.absoluteFill}
        />
      )}
    </View>
  );
}

const useStyles = createStyleHook(({ palette }) => ({
  frame: {
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: radius.control - 1,
    backgroundColor: palette.brandTint,
  },
}));
