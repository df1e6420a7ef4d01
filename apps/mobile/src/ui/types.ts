export type Action = { label: string; onPress: () => void };

export type Option<Value> = { value: Value; label: string };
