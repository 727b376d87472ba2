import { Image } from 'expo-image';
import type { LucideIcon } from 'lucide-react-native';
import Dumbbell from 'lucide-react-native/icons/dumbbell';
import Footprints from 'lucide-react-native/icons/footprints';
import GlassWater from 'lucide-react-native/icons/glass-water';
import Moon from 'lucide-react-native/icons/moon';
import { View } from 'react-native';
import { Icon } from '@/components/icon';
import type { Area } from '@/constants/colors';
import { createThemedStyles, useColors } from '@/hooks/use-colors';
import avocadoToast from '@assets/images/welcome/avocado-toast.webp';
import beefTacos from '@assets/images/welcome/beef-tacos.webp';
import berrySmoothie from '@assets/images/welcome/berry-smoothie.webp';
import bibimbap from '@assets/images/welcome/bibimbap.webp';
import chickenStirFry from '@assets/images/welcome/chicken-stir-fry.webp';
import chickpeaCurry from '@assets/images/welcome/chickpea-curry.webp';
import greekSalad from '@assets/images/welcome/greek-salad.webp';
import overnightOats from '@assets/images/welcome/overnight-oats.webp';
import pestoPasta from '@assets/images/welcome/pesto-pasta.webp';
import redLentilSoup from '@assets/images/welcome/red-lentil-soup.webp';
import salmonTraybake from '@assets/images/welcome/salmon-traybake.webp';
import shakshuka from '@assets/images/welcome/shakshuka.webp';

type Tile = { image: number } | { icon: LucideIcon; area: Area };

const TILE_SIZE = 104;
const TILE_ROWS: Tile[][] = [
  [{ image: chickenStirFry }, { icon: GlassWater, area: 'checkIn' }, { image: chickpeaCurry }, { image: avocadoToast }],
  [{ image: pestoPasta }, { image: overnightOats }, { icon: Dumbbell, area: 'workout' }, { image: beefTacos }],
  [{ image: redLentilSoup }, { icon: Moon, area: 'checkIn' }, { image: shakshuka }, { image: berrySmoothie }],
  [{ image: greekSalad }, { image: salmonTraybake }, { icon: Footprints, area: 'workout' }, { image: bibimbap }],
];

export function WelcomeMosaic() {
  const styles = useStyles();
  return (
    <View aria-hidden style={styles.mosaic}>
      {TILE_ROWS.map((tiles, rowIndex) => (
        <View key={rowIndex} style={styles.row}>
          {tiles.map((tile, columnIndex) => (
            <MosaicTile key={columnIndex} tile={tile} />
          ))}
        </View>
      ))}
    </View>
  );
}

function MosaicTile({ tile }: { tile: Tile }) {
  const styles = useStyles();
  const colors = useColors();
  if ('image' in tile) return <Image source={tile.image} alt="" style={styles.tile} />;
  return (
    <View style={[styles.tile, { backgroundColor: colors[`${tile.area}Tint`] }]}>
      <Icon icon={tile.icon} size={48} color={`${tile.area}Accent`} />
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  mosaic: { position: 'absolute', bottom: 40, alignSelf: 'center', gap: 10, transform: [{ rotate: '-8deg' }] },
  row: { flexDirection: 'row', gap: 10 },
  tile: {
    width: TILE_SIZE,
    height: TILE_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: 20,
    borderWidth: 1,
    borderColor: colors.border,
  },
}));
