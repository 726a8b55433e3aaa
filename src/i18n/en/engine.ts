export const engineStrings = {
  engine: {
    verdicts: {
      none: 'No fault heard',
      distorted: 'Too distorted to judge',
      low: '{{issue}} possible',
      medium: '{{issue}} likely',
      high: '{{issue}} very likely',
    },
    severities: { none: 'None', low: 'Low', medium: 'Medium', high: 'High' },
    issues: {
      knock: {
        name: 'Knocking',
        sound: 'A deep, regular thud that keeps time with the engine.',
        meaning: 'Worn rod bearings or pistons, often after running low on oil.',
        action: 'Check the oil level today. Drive gently, and see a mechanic within a few days.',
        urgentAction: 'Switch off and check the oil. Call a mechanic before you drive again.',
      },
      belt: {
        name: 'Belt noise',
        sound: 'A high squeal, or a chirp that comes and goes.',
        meaning: 'A loose, wet or worn drive belt, or a weak tensioner.',
        action: 'Ask a mechanic to look at the belt and its tensioner in the next few weeks.',
        urgentAction:
          'Have the belt checked in the next day or two. If it breaks, charging and cooling can stop.',
      },
      bearing: {
        name: 'Bearing wear',
        sound: 'A steady whine or grinding.',
        meaning: 'A failing bearing in the alternator, the water pump or a pulley.',
        action: 'Have the noise traced within a week or two, and before any long trip.',
        urgentAction: 'See a mechanic in the next day or two. A seized bearing can throw the belt.',
      },
      valve: {
        name: 'Valve tapping',
        sound: 'A light, fast ticking from the top of the engine.',
        meaning: 'Low or old oil, a worn lifter, or valves that need adjusting.',
        action: 'Check the oil level. If the warm engine still ticks, book a service this month.',
        urgentAction: 'Check the oil level now, and see a mechanic within a few days.',
      },
      misfire: {
        name: 'Cylinder misfire',
        sound: 'An uneven idle that skips a beat.',
        meaning: 'A faulty spark plug, ignition coil or injector.',
        action: 'Have the fault codes read this week. Misfires can ruin the catalytic converter.',
        urgentAction: 'Drive only as far as the workshop, and stop if the engine light flashes.',
      },
    },
    soundLabel: 'What we heard',
    meaningLabel: 'What it may mean',
    faintAction:
      'The signs are weak. Check the oil level and record again with the engine warm. If it shows again, ask a mechanic.',
    noFaultAction:
      'Nothing to do for now. See a mechanic if you notice an odd noise, a warning light or a leak.',
    clippedAction: 'Record again before you rely on this result.',
    limits:
      'A low number does not rule a fault out. Knocking is often missed on an unfamiliar car, and many problems make no sound at idle.',
    aboveIdleCaveat:
      'The engine was running well above idle, where a healthy one can sound faulty. Let it settle and record again.',
    dieselCaveat:
      'Some clatter is normal for a diesel, and can sound like knocking or valve tapping. Compare with an earlier recording or a similar car.',
    clippingCaveat:
      'This recording is distorted, which can hide a fault or imitate one. Record again from farther away.',
    rpm: 'About {{rpm}} rpm',
    spectrogram:
      'Spectrogram of the recording: time runs left to right, pitch bottom to top, and brighter is louder',
    seconds: '{{value}} s',
    play: 'Play recording',
    pause: 'Pause recording',
    send: 'Send the recording',
    comparison: {
      title: 'Then and now',
      newWhine: 'A new steady whine at {{frequency}}',
      newHum: 'A new steady hum at {{frequency}}',
      newTick: 'A new regular tick',
      then: 'Then',
      now: 'Now',
      switch: 'Recording to play',
      choose: 'Compare with',
      otherSpeed: 'The engine ran at different speeds, so the two sound different anyway.',
      unreadable: "One of the recordings can't be read, so they weren't checked for a new sound.",
      firstRecording: 'Record this car again later to hear the two side by side.',
    },
  },
  engineCapture: {
    title: 'Engine sound',
    start: 'Start recording',
    stop: 'Stop recording',
    recordAgain: 'Record again',
    ofSeconds: 'of {{total}} seconds',
    timer: '{{elapsed}} of {{total}} seconds recorded',
    idleHint: 'Tap to record 10 to 15 seconds',
    recordingHint: 'Keep going to 10 seconds',
    longEnoughHint: 'Long enough. Stop whenever you like.',
    level: 'Sound level',
    levels: { quiet: 'Too quiet', good: 'Good', loud: 'Too loud' },
    tips: { warm: 'Engine warm', idle: 'At idle', near: 'Near the bay', quiet: 'Quiet place' },
    safety:
      'Park outdoors with the parking brake on. Keep hands and phone clear of belts and fans.',
    hybridTip:
      'A hybrid often switches its engine off when parked. Make sure that the engine is running.',
    speed: 'Engine speed',
    speedUnclear: 'Not clear',
    liveProblems: {
      engineAbsent: {
        title: "We can't hear an engine",
        text: 'Check that it is running, and move closer to the bay.',
      },
      aboveIdle: {
        title: 'Let the engine settle',
        text: 'Keep off the pedal. A cold engine needs a few minutes.',
      },
    },
    outcomes: {
      good: { title: 'Ready to analyse', text: 'The recording is long and loud enough.' },
      engineAbsent: {
        title: 'No engine heard at the end',
        text: 'Check that it is running, move closer to the bay and record again.',
      },
      clipped: {
        title: 'The sound is distorted',
        text: 'It was too loud for the microphone. Hold the phone farther away and record again for a better result.',
      },
      aboveIdle: {
        title: 'The engine was not idling',
        text: 'At this speed a healthy engine can sound faulty. Let it settle and record again for a better result.',
      },
    },
    interrupted: 'A call or another app interrupted the recording.',
    deniedTitle: 'Microphone access is off',
    deniedMessage:
      'Tappet needs the microphone to listen to your engine. Recordings stay on this phone.',
    leaveTitle: 'Discard this recording?',
    leaveMessage: "It hasn't been analysed or saved.",
  },
};
