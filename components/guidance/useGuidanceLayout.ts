import { useState } from 'react';

import { useMapControlsTop } from '@/components/map/MapTopBar';
import { SIZES, SPACING } from '@/constants/theme';
import { useIsLargeText } from '@/hooks/useIsLargeText';

/** With one line of body text and no footer. */
const USUAL_BANNER_HEIGHT = 96;
/** The banner and the row of controls, with no summit chip. */
const USUAL_OVERLAY_HEIGHT = USUAL_BANNER_HEIGHT + SIZES.mapButton + 2 * SPACING.sm;
/** At the default text size, with no sunset warning. */
const USUAL_SHEET_HEIGHT = 138;

/** Shares the Guidance screen's height between the banner, the map and the sheet. */
export function useGuidanceLayout() {
  const top = useMapControlsTop();
  const isLargeText = useIsLargeText();
  const [bannerHeight, setBannerHeight] = useState(USUAL_BANNER_HEIGHT);
  const [overlayHeight, setOverlayHeight] = useState(USUAL_OVERLAY_HEIGHT);
  const [sheetHeight, setSheetHeight] = useState(USUAL_SHEET_HEIGHT);

  return {
    // A constant holds the camera still as the banner changes, but large text leaves no room for that.
    mapTopInset: top + (isLargeText ? overlayHeight : USUAL_OVERLAY_HEIGHT),
    sheetTopInset: top + bannerHeight + SPACING.sm,
    sheetHeight,
    setBannerHeight,
    setOverlayHeight,
    setSheetHeight,
  };
}
