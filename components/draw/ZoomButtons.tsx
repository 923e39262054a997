import { View } from 'react-native';
import { useStore } from 'zustand';

import type { MapController } from '@/components/map/mapController';
import { Icon, type IconName } from '@/components/ui/Icon';
import { Touchable } from '@/components/ui/Touchable';
import { RADII, SHADOWS, SIZES, SPACING } from '@/constants/theme';
import { clampZoom } from '@/domain/geo/camera';
import { createThemedStyles } from '@/hooks/useTheme';

const ZOOM_ANIMATION_MS = 200;

export function ZoomButtons({ controller }: { controller: MapController }) {
  const styles = useStyles();

  return (
    <View style={styles.group}>
      <ZoomButton controller={controller} icon="add" label="Zoom in" zoomChange={1} />
      <View style={styles.divider} />
      <ZoomButton controller={controller} icon="remove" label="Zoom out" zoomChange={-1} />
    </View>
  );
}

interface ZoomButtonProps {
  controller: MapController;
  icon: IconName;
  label: string;
  zoomChange: number;
}

function ZoomButton({ controller, icon, label, zoomChange }: ZoomButtonProps) {
  const styles = useStyles();
  const isAtLimit = useStore(controller.viewport, ({ camera }) => clampZoom(camera.zoom + zoomChange) === camera.zoom);

  function changeZoom(): void {
    const zoom = clampZoom(controller.viewport.getState().camera.zoom + zoomChange);

    controller.showTarget({ center: controller.getVisibleCenter(), zoom }, ZOOM_ANIMATION_MS);
  }

  return (
    <Touchable aria-label={label} disabled={isAtLimit} isRepeatable onPress={changeZoom} style={styles.button}>
      <Icon name={icon} size={24} color="accent" />
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  group: { borderRadius: RADII.pill, backgroundColor: colors.surface, boxShadow: SHADOWS.floating },
  button: { width: SIZES.mapButton, height: 48, alignItems: 'center', justifyContent: 'center' },
  divider: { height: 1, marginHorizontal: SPACING.md, backgroundColor: colors.border },
}));
