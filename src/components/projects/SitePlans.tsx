import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { Row } from '@/src/contract/rows';
import { useSite, useSiteShapes } from '@/src/hooks/projects/useSite';
import { Sketch } from '../shapes/Sketch';
import { Thumbnail } from '../shapes/Thumbnail';
import { Icon } from '../ui/Icon';
import { Touchable } from '../ui/Touchable';

const THUMBNAIL_POINTS = 300;
const PLAN_POINTS = 1000;

export function SiteThumbnail({ project }: { project: Row<'project'> }): ReactNode {
  const shapes = useSiteShapes(useSite(project), THUMBNAIL_POINTS);
  if (shapes.length > 0) return <Thumbnail shapes={shapes} size={64} />;
  return (
    <View className="h-[64px] w-[64px] items-center justify-center rounded-lg bg-tint">
      <Icon name="folder" size={28} />
    </View>
  );
}

export function SitePlan({ project, onPress }: { project: Row<'project'>; onPress(): void }): ReactNode {
  const { t } = useTranslation('projects');
  const shapes = useSiteShapes(useSite(project), PLAN_POINTS);
  if (shapes.length === 0) return null;
  return (
    <Touchable aria-label={t('project.plan')} onPress={() => onPress()}>
      <Sketch label={t('project.plan')} height={200} margin={20} shapes={shapes} numbered={false} />
    </Touchable>
  );
}
