import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import { TextInput, View, type StyleProp, type ViewStyle } from 'react-native';
import { CONTROL_HEIGHT, RADIUS } from '@/constants/layout';
import { FONT_FAMILIES, MAX_FONT_SCALES } from '@/constants/typography';
import { MAX_NAME_LENGTH } from '@/domain/limits';
import { createThemedStyles, useColors } from '@/hooks/use-colors';
import { Icon } from './icon';
import { IconButton } from './icon-button';

type Props = { label: string; value: string; onChange: (text: string) => void; style?: StyleProp<ViewStyle> };

export function SearchField({ label, value, onChange, style }: Props) {
  const styles = useStyles();
  const colors = useColors();
  return (
    <View style={[styles.field, style]}>
      <Icon icon={Search} color="textSecondary" />
      <TextInput
        role="searchbox"
        aria-label={label}
        placeholder={label}
        placeholderTextColor={colors.textSecondary}
        selectionColor={colors.primaryBorder}
        value={value}
        onChangeText={onChange}
        maxLength={MAX_NAME_LENGTH}
        maxFontSizeMultiplier={MAX_FONT_SCALES.control}
        autoCorrect={false}
        enterKeyHint="search"
        style={styles.input}
      />
      {value !== '' && <IconButton icon={X} label="Clear search" onPress={() => onChange('')} />}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  field: {
    minHeight: CONTROL_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    paddingLeft: 16,
    paddingRight: 4,
    borderRadius: RADIUS.full,
    borderWidth: 2,
    borderBottomWidth: 3,
    borderColor: colors.text,
    backgroundColor: colors.surface,
  },
  input: {
    flex: 1,
    minWidth: 0,
    alignSelf: 'stretch',
    fontFamily: FONT_FAMILIES.medium,
    fontSize: 16,
    color: colors.text,
  },
}));
