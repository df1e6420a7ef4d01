import { type ReactElement, useEffect } from 'react';
import { Pressable, StyleSheet, Text, View } from 'react-native';
import { useStore } from 'zustand';

import { startScheduler, systemUiStore, tapMessage } from './browserPush';

const MAX_BANNER_COUNT = 3;

/** Draws the phone's own notification UI above the app, for `browserPush`. */
export function PushOverlay(): ReactElement {
  const { banners, dialog } = useStore(systemUiStore);
  useEffect(() => startScheduler(), []);

  return (
    <>
      <View style={styles.banners}>
        {banners.slice(-MAX_BANNER_COUNT).map((message) => (
          <Pressable
            key={message.id}
            role="button"
            aria-label={`Notification: ${message.title}`}
            onPress={() => tapMessage(message)}
            style={styles.panel}
          >
            <Text style={styles.title}>{message.title}</Text>
            <Text style={styles.body}>{message.body}</Text>
          </Pressable>
        ))}
      </View>
      {dialog && (
        <View style={styles.backdrop}>
          <View role="dialog" aria-label={dialog.title} style={styles.panel}>
            <Text style={styles.title}>{dialog.title}</Text>
            <View style={styles.actions}>
              {[false, true].map((isAllowed) => (
                <Pressable
                  key={String(isAllowed)}
                  role="button"
                  onPress={() => dialog.answer(isAllowed)}
                >
                  <Text style={styles.action}>{isAllowed ? 'Allow' : "Don't allow"}</Text>
                </Pressable>
              ))}
            </View>
          </View>
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  banners: { position: 'absolute', top: 8, left: 8, right: 8, gap: 6 },
  panel: {
    gap: 2,
    padding: 14,
    borderRadius: 18,
    backgroundColor: '#F2F2F7',
    boxShadow: '0 4px 20px #00000066',
  },
  title: { fontSize: 15, fontWeight: '600', color: '#000000' },
  body: { fontSize: 14, color: '#3C3C43' },
  backdrop: {
    position: 'absolute',
    inset: 0,
    justifyContent: 'center',
    padding: 44,
    backgroundColor: '#00000088',
  },
  actions: { flexDirection: 'row', justifyContent: 'flex-end' },
  action: { padding: 13, fontSize: 16, fontWeight: '600', color: '#0055CC' },
});
