import { StyleSheet, useWindowDimensions } from 'react-native';

import type { MapController } from '@/components/map/mapController';
import { InfoRow } from '@/components/ui/InfoRow';
import { RoundButton } from '@/components/ui/RoundButton';
import { RowGroup } from '@/components/ui/RowGroup';
import { SurfaceCard } from '@/components/ui/SurfaceCard';
import { SCREEN_MARGIN, SHADOWS } from '@/constants/theme';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useAppStore } from '@/hooks/useAppStore';
import { useFontScale } from '@/hooks/useFontScale';
import { useIsLargeText } from '@/hooks/useIsLargeText';

/** At the default text size. */
const MENU_WIDTH = 268;

interface AddRouteMenuProps {
  controller: MapController;
  isOpen: boolean;
  onOpenChange: (isOpen: boolean) => void;
}

/** The plus button and its menu. It is not a Modal: iOS cannot present the document picker while one is closing. */
export function AddRouteMenu({ controller, isOpen, onOpenChange }: AddRouteMenuProps) {
  const navigation = useAppNavigation();
  const pickFile = useAppStore('gpxImport', (state) => state.pickFile);
  const menuWidth = Math.min(MENU_WIDTH * useFontScale(), useWindowDimensions().width - 2 * SCREEN_MARGIN);
  // With large subtitles the menu would reach under the search field of a small phone.
  const hasSubtitles = !useIsLargeText();

  function drawRoute(): void {
    onOpenChange(false);
    navigation.navigate('DrawRoute', { center: controller.getVisibleCenter() });
  }

  function importGpx(): void {
    onOpenChange(false);
    void pickFile();
  }

  return (
    <>
      {isOpen && (
        <SurfaceCard padding="rows" style={[styles.menu, { width: menuWidth }]}>
          <RowGroup>
            <InfoRow
              icon="pencil"
              title="Draw a route"
              subtitle={hasSubtitles ? 'Trace it with a finger' : undefined}
              onPress={drawRoute}
            />
            <InfoRow
              icon="document-text"
              title="Import GPX"
              subtitle={hasSubtitles ? 'Choose a file' : undefined}
              onPress={importGpx}
            />
          </RowGroup>
        </SurfaceCard>
      )}
      <RoundButton
        icon={isOpen ? 'close' : 'add'}
        label={isOpen ? 'Close menu' : 'Add a route'}
        onPress={() => onOpenChange(!isOpen)}
      />
    </>
  );
}

const styles = StyleSheet.create({
  menu: { minWidth: MENU_WIDTH, boxShadow: SHADOWS.floating },
});
