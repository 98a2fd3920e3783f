import { Image } from 'react-native';
import { RADIUS } from '@/theme';

export function BrandMark() {
  return (
    <Image
      source={require('@/assets/brand/icon.png')}
      aria-hidden
      style={{ width: 56, height: 56, borderRadius: RADIUS.field }}
    />
  );
}
