import { router } from 'expo-router';
import Award from 'lucide-react-native/icons/award';
import FileText from 'lucide-react-native/icons/file-text';
import Mail from 'lucide-react-native/icons/mail';
import RectangleVertical from 'lucide-react-native/icons/rectangle-vertical';
import Smartphone from 'lucide-react-native/icons/smartphone';
import Square from 'lucide-react-native/icons/square';
import Utensils from 'lucide-react-native/icons/utensils';

import { Chip, ChipRow } from '../../ui/components/Chip';
import { type IconComponent } from '../../ui/components/Icon';
import type { NewDesignParams } from '../newDesign/NewDesignScreen';

const QUICK_STARTS: readonly { label: string; icon: IconComponent; params: NewDesignParams }[] = [
  { label: 'Poster', icon: RectangleVertical, params: { category: 'poster' } },
  { label: 'Flyer', icon: FileText, params: { category: 'flyer' } },
  { label: 'Post', icon: Square, params: { category: 'social' } },
  { label: 'Story', icon: Smartphone, params: { category: 'social', query: 'Story' } },
  { label: 'Invitation', icon: Mail, params: { category: 'invitation' } },
  { label: 'Menu', icon: Utensils, params: { category: 'menu' } },
  { label: 'Certificate', icon: Award, params: { category: 'certificate' } },
];

/** Each chip opens the templates of one kind, beside a blank page of the same size. */
export function QuickStartChips() {
  return (
    <ChipRow>
      {QUICK_STARTS.map(({ label, icon, params }) => (
        <Chip
          key={label}
          label={label}
          icon={icon}
          onPress={() => router.navigate({ pathname: '/new', params })}
        />
      ))}
    </ChipRow>
  );
}
