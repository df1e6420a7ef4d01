import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import QRCode from 'react-native-qrcode-skia';

import { radius, spacing } from '../../theme';

const QR_CODE_SIZE = 148;
const SHAPE_OPTIONS = { shape: 'square', eyePatternShape: 'square' } as const;

/** Black on white in both themes: some scanners do not read an inverted code. */
export function InviteQrCode({ url }: { url: string }): ReactNode {
  return (
    <View accessible role="img" aria-label="QR code of the invite link" style={styles.quietZone}>
      <QRCode
        value={url}
        size={QR_CODE_SIZE}
        errorCorrectionLevel="M"
        shapeOptions={SHAPE_OPTIONS}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  quietZone: { padding: spacing.lg, borderRadius: radius.md, backgroundColor: 'white' },
});
