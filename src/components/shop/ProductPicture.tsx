import type { ReactNode } from 'react';
import { View } from 'react-native';
import type { ImageRef } from '@/src/contract/images';
import type { Order } from '@/src/contract/shop';
import { Picture } from '../images/Picture';
import { Icon, type IconName } from '../ui/Icon';

interface ProductPictureProps {
  image: ImageRef | null | undefined;
  /** Stands in for a missing picture. */
  icon?: IconName;
  className?: string;
}

export function ProductPicture({
  image,
  icon = 'cube-outline',
  className = 'h-14 w-14 rounded-lg',
}: ProductPictureProps): ReactNode {
  if (image) return <Picture image={image} className={className} />;
  return (
    <View className={`items-center justify-center bg-tint ${className}`}>
      <Icon name={icon} size={26} />
    </View>
  );
}

export function OrderPicture({ order, className }: { order: Order; className?: string }): ReactNode {
  return (
    <ProductPicture
      image={order.items[0]?.image}
      icon={order.term ? 'diamond' : undefined}
      className={className}
    />
  );
}
