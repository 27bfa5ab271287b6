import type { ComponentType } from 'react';
import type { HostInstance, View } from 'react-native';

import type { Entitlement } from '../domain/entitlement';
import type { LocalTime } from '../domain/localDate';
import type { PlanId, Product } from '../domain/products';
import type { RandomGenerator } from '../domain/random';

export type Unsubscribe = () => void;

export interface Clock {
  getNow(): Date;
  /** The phone's current time zone: an IANA name, or an offset such as `+05:30`. */
  getTimeZone(): string;
}

/** The part of AsyncStorage that the app uses. Only a single `setItem` is atomic. */
export interface KeyValueStorage {
  getAllKeys(): Promise<readonly string[]>;
  multiGet(keys: readonly string[]): Promise<readonly (readonly [string, string | null])[]>;
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
}

type PurchaseResult =
  | { readonly status: 'purchased'; readonly entitlement: Entitlement }
  | { readonly status: 'cancelled' | 'timedOut' };

/** Each promise rejects if billing is unreachable. docs/releasing.md has the whole contract. */
export interface Billing {
  getProducts(): Promise<readonly Product[]>;
  purchase(planId: PlanId): Promise<PurchaseResult>;
  restore(): Promise<Entitlement>;
  getEntitlement(): Promise<Entitlement>;
  onChange(listener: (entitlement: Entitlement) => void): Unsubscribe;
}

export type NotificationPermission = 'granted' | 'denied' | 'undetermined';

export interface Notifier {
  /** Creates or renames the Android channel. It must exist before `requestPermission`. */
  setChannelName(name: string): Promise<void>;
  getPermission(): Promise<NotificationPermission>;
  requestPermission(): Promise<NotificationPermission>;
  /** Replaces the notification with this `id`. `repeat` means daily from `date` on. */
  schedule(id: string, date: Date, title: string, body: string, repeat?: boolean): Promise<void>;
  cancel(id: string): Promise<void>;
  /** Calls `listener` when the user taps a notification. */
  onOpen(listener: () => void): Unsubscribe;
}

export interface Network {
  /** Never rejects: an unknown state counts as online. */
  isOnline(): Promise<boolean>;
}

export interface Browser {
  /** Opens the in-app browser. Rejects if the phone has none. */
  openPage(url: string): Promise<void>;
}

export interface Clipboard {
  copyText(text: string): Promise<void>;
}

export interface Speech {
  /** Replaces the current utterance. Resolves when it ends or is stopped; rejects on an error. */
  speak(text: string, options: { readonly language: string; readonly rate: number }): Promise<void>;
  stop(): void;
}

export interface Sharing {
  /** Captures `view` at `SHARE_IMAGE_SIZE` and opens the share sheet. */
  shareImage(view: View): Promise<void>;
}

interface MailMessage {
  readonly recipient: string;
  readonly subject: string;
  readonly body: string;
}

/** `composed` means that the mail app has the message, which it may not have sent. */
export type MailResult = 'composed' | 'cancelled' | 'unavailable';

export interface Mail {
  /** Never rejects. */
  compose(message: MailMessage): Promise<MailResult>;
}

interface PickedFile {
  readonly byteCount: number;
  readText(): Promise<string>;
}

export interface Files {
  shareJsonFile(fileName: string, text: string): Promise<void>;
  /** Deletes the copies that sharing and picking leave in the app's cache. */
  deleteCachedFiles(): void;
  /** Resolves to null if the user cancels. */
  pickFile(): Promise<PickedFile | null>;
}

export type HapticEffect = 'light' | 'medium' | 'success';

export interface Haptics {
  play(effect: HapticEffect): void;
}

export interface ScreenReader {
  announce(message: string): void;
  focus(view: HostInstance): void;
}

export interface System {
  /** The phone's languages, in order of preference. */
  getLanguageCodes(): readonly (string | null)[];
  uses24HourClock(): boolean;
  openAppSettings(): Promise<void>;
  openSubscriptionSettings(): Promise<void>;
  onResume(listener: () => void): Unsubscribe;
  /** Gives Android's back button to the most recent `listener` until it unsubscribes. */
  onBackPress(listener: () => void): Unsubscribe;
}

export interface InlineTimePickerProps {
  readonly time: LocalTime;
  readonly languageTag: string;
  readonly colorScheme: 'light' | 'dark';
  readonly onChange: (time: LocalTime) => void;
}

/** Android picks a time in a system dialog, and iOS in a wheel that the app presents. */
export type TimePicker =
  | { readonly kind: 'dialog'; pickTime(time: LocalTime): Promise<LocalTime | null> }
  | { readonly kind: 'inline'; readonly Picker: ComponentType<InlineTimePickerProps> };

export interface BuildInfo {
  readonly appVersion: string;
  /** Null in a build without an address, where flag reports stay queued. */
  readonly flagEmail: string | null;
}

/** Everything outside the app. An entry point chooses the implementations. */
export interface Services {
  readonly billing: Billing;
  readonly browser: Browser;
  readonly buildInfo: BuildInfo;
  readonly clipboard: Clipboard;
  readonly clock: Clock;
  readonly createUuid: () => string;
  readonly files: Files;
  readonly haptics: Haptics;
  /** Writes the cause of a handled error to the device's log. Nothing is sent anywhere. */
  readonly logError: (message: string, error: unknown) => void;
  readonly mail: Mail;
  readonly network: Network;
  readonly notifier: Notifier;
  readonly random: RandomGenerator;
  readonly screenReader: ScreenReader;
  readonly sharing: Sharing;
  readonly speech: Speech;
  readonly storage: KeyValueStorage;
  readonly system: System;
  readonly timePicker: TimePicker;
}
