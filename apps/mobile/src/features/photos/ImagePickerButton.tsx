import { type ReactElement, type ReactNode, useState } from 'react';
import { ActivityIndicator, Linking, StyleSheet, View } from 'react-native';

import type { ImageOrigin } from '../../platform/photoPicker';
import { useServices } from '../../platform/services';
import { radius, useTheme } from '../../theme';
import { Banner, BottomSheet, Icon, ListRow, Touchable } from '../../ui';
import { useImageOutbox } from './ImageOutboxProvider';
import type { ImageTarget } from './imageWrite';
import { useEnqueueImage, useUnconfirmedImage } from './useImageWrites';
import { useImageSource } from './useImageSource';

const BADGE_SIZE = 26;

type Props = {
  target: ImageTarget;
  url: string | null;
  /** The avatar. */
  children: ReactNode;
};

type Status = 'closed' | 'open' | 'working' | 'denied' | 'failed';

/** Makes an avatar open a sheet that takes, chooses or removes its image. */
export function ImagePickerButton({ target, url, children }: Props): ReactElement {
  const { colors } = useTheme();
  const { photoPicker } = useServices();
  const outbox = useImageOutbox();
  const enqueueImage = useEnqueueImage(target);
  const hasImage = useImageSource(target.id, url) !== null;
  const isPending = useUnconfirmedImage(target.id) !== undefined;
  const [status, setStatus] = useState<Status>('closed');
  const title = `${hasImage ? 'Change' : 'Add'} ${target.kind}`;
  const rowProps = { showChevron: false, disabled: status === 'working' };

  // The sheet stays open meanwhile: iOS cannot present the picker from a modal that is closing.
  async function pickImage(origin: ImageOrigin): Promise<Status> {
    const result = await photoPicker.pickImage(target.kind, origin);
    if (result.status !== 'picked') {
      return result.status === 'denied' ? 'denied' : 'open';
    }
    await enqueueImage(result.temporaryUri);
    return 'closed';
  }

  async function removeImage(): Promise<Status> {
    await enqueueImage(null);
    return 'closed';
  }

  function runAction(action: () => Promise<Status>): void {
    setStatus('working');
    action().then(setStatus, () => setStatus('failed'));
  }

  return (
    <>
      <Touchable
        aria-label={isPending ? `${title}, pending sync` : title}
        onPress={() => setStatus('open')}
      >
        {children}
        <View
          style={[
            styles.badge,
            {
              backgroundColor: isPending ? colors.surfaceRaised : colors.accent,
              borderColor: colors.background,
            },
          ]}
        >
          <Icon
            name={isPending ? 'cloud-upload-outline' : 'camera'}
            size={14}
            color={isPending ? 'text' : 'onAccent'}
          />
        </View>
      </Touchable>
      <BottomSheet visible={status !== 'closed'} onClose={() => setStatus('closed')} title={title}>
        {status === 'denied' && (
          <Banner
            icon="camera-outline"
            title="Camera access is off"
            message="Allow it in Settings, or choose from your library. Initials show until there is a picture."
            action={{ label: 'Open Settings', onPress: () => void Linking.openSettings() }}
          />
        )}
        {status === 'failed' && (
          <Banner tone="error" message="Squadwell couldn't use that file. Try another picture." />
        )}
        {isPending && (
          <Banner
            tone="neutral"
            icon="cloud-upload-outline"
            title="Pending sync"
            message="Your change is safe on this phone. Squadwell keeps trying to send it."
            action={{ label: 'Try now', onPress: () => outbox.flush() }}
          />
        )}
        <View>
          <ListRow
            {...rowProps}
            icon="camera-outline"
            title="Take a photo"
            onPress={() => runAction(() => pickImage('camera'))}
          />
          <ListRow
            {...rowProps}
            icon="images-outline"
            title="Choose from library"
            onPress={() => runAction(() => pickImage('library'))}
          />
          {hasImage && (
            <ListRow
              {...rowProps}
              icon="trash-outline"
              title={`Remove ${target.kind}`}
              destructive
              onPress={() => runAction(removeImage)}
            />
          )}
          {status === 'working' && (
            <ActivityIndicator
              aria-label="Preparing the picture"
              color={colors.accent}
              style={StyleSheet.absoluteFill}
            />
          )}
        </View>
      </BottomSheet>
    </>
  );
}

const styles = StyleSheet.create({
  badge: {
    position: 'absolute',
    right: -4,
    bottom: -4,
    width: BADGE_SIZE,
    height: BADGE_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.full,
    borderWidth: 2,
  },
});
