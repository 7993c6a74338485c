import { Image } from 'react-native';

export function Logo({ size = 64 }: { size?: number }) {
  return (
    <Image
      alt="Behalfly"
      source={require('../../../../assets/logo.png')}
      style={{ width: size, height: size }}
    />
  );
}
