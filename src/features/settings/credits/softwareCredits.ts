import { createBsdCredit, createMitCredit, type Credit } from './credit';

/** The app's direct dependencies that no other section credits. Each copyright is verbatim from its package. */
export const SOFTWARE_CREDITS: Credit[] = [
  createMitCredit(
    'React Native',
    'With React, Hermes, Async Storage and Slider',
    'Copyright (c) Meta Platforms, Inc. and affiliates.',
    'Async Storage: Copyright (c) 2015-present, Facebook, Inc.',
    'Slider: by the React Native community',
  ),
  createMitCredit(
    'Expo',
    'Sensors, location, photos, reminders and more',
    'Copyright (c) 2015-present 650 Industries, Inc. (aka Expo)',
    'Google Fonts: Copyright (c) 2020 Expo',
    'Vector Icons: Copyright (c) 2015 Joel Arvidsson, Copyright (c) 2020 650 Industries',
  ),
  createBsdCredit(
    'Skia',
    'Drawing the sky and charts',
    'Copyright (c) 2011 Google Inc. All rights reserved.',
  ),
  createMitCredit(
    'Interface libraries',
    'React Navigation, React Native Skia, Reanimated and others',
    'Android Widget: Copyright (c) 2022 Stefan Aleksovski',
    'Bottom Sheet and Portal: Copyright (c) 2020 Mo Gorhom',
    'FlashList: Copyright 2022-present, Shopify Inc.',
    'React Native Skia: Copyright 2021-present, Shopify Inc.',
    'React Navigation: Copyright (c) 2017 React Navigation Contributors',
    'Reanimated and Gesture Handler: Copyright (c) 2016 Software Mansion <swmansion.com>',
    'Safe Area Context: Copyright (c) 2019 Th3rd Wave',
    'Screens: Copyright (c) 2018 Software Mansion <swmansion.com>',
    'Worklets, by Software Mansion: Copyright (c) 2024 nobody',
  ),
  createMitCredit(
    'Utility libraries',
    'Axios, Day.js, Zod, Zustand and others',
    'Axios: Copyright (c) 2014-present Matt Zabriskie & Collaborators',
    'Day.js: Copyright (c) 2018-present, iamkun',
    'fastest-levenshtein: Copyright (c) 2020 Kasper Unn Weihe',
    'fflate: Copyright (c) 2026 Arjun Barrett',
    'Zod: Copyright (c) 2025 Colin McDonnell',
    'Zustand: Copyright (c) 2019 Paul Henschel',
  ),
  {
    source: 'ExifReader',
    usage: 'Reading a photo’s time and lens',
    license: 'Mozilla Public License 2.0',
    notice: [
      'Starwend includes ExifReader, unmodified, under the Mozilla Public License 2.0: https://mozilla.org/MPL/2.0/',
      'Its source code is available at https://github.com/mattiasw/ExifReader',
    ],
  },
  {
    source: 'lru-cache',
    usage: 'Keeping recent pictures ready',
    license: 'Blue Oak Model License 1.0.0',
    notice: ['The license is at https://blueoakcouncil.org/license/1.0.0'],
  },
];
