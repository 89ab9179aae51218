import type { ConversationScript, Speaker } from './script';

const host: Speaker = { role: 'Host', voice: 'awb' };
const guest: Speaker = { role: 'Sleep Researcher', voice: 'slt' };

export const interviewScript: ConversationScript = {
  title: 'Night Shift: Better Sleep',
  format: 'mp3',
  turns: [
    [
      host,
      `Welcome to Night Shift. My guest studies sleep, and today we ask why so many of us lie
      awake. What actually makes a person fall asleep?`,
    ],
    [
      guest,
      `Two systems decide when you fall asleep: sleep pressure and the body clock. Sleep
      pressure is the drive to sleep that builds up for as long as you are awake. The circadian
      rhythm is the daily cycle that tells your body when to be alert and when to rest. You sleep
      best when the two systems agree.`,
    ],
    [host, `Is it really the phone that keeps me awake?`],
    [
      guest,
      `Partly. Blue light tells your brain that it is still daytime, so melatonin arrives
      later. Melatonin is the hormone that signals darkness to the rest of the body. But a phone is
      fairly dim, and a bright ceiling light often has a larger effect. Dimming the whole room
      helps more than wearing blue light glasses.`,
    ],
    [host, `So what should I change first?`],
    [
      guest,
      `Change your mornings. Get at least ten minutes of daylight soon after you wake up. Even
      a cloudy sky is many times brighter than an office. Morning light moves the body clock
      earlier, which makes you sleepy earlier that evening.`,
    ],
    [host, `Let's talk about coffee. I have a cup at four in the afternoon, and I feel fine.`],
    [
      guest,
      `Adenosine is the chemical that builds up in the brain and creates sleep pressure.
      Caffeine blocks the receptors for adenosine, so it hides tiredness without removing it. The
      half life of caffeine is about five hours. That means half of your afternoon coffee is still
      working at nine in the evening. You may fall asleep anyway, but you get less deep sleep.`,
    ],
    [host, `And a glass of wine? That seems to help.`],
    [
      guest,
      `Alcohol makes you fall asleep faster, but it breaks up the second half of the night. I
      suggest stopping caffeine eight hours before bed, and alcohol three hours before.`,
    ],
    [
      host,
      `Many of our listeners are students. Is it ever worth staying up all night before an
      exam?`,
    ],
    [
      guest,
      `Almost never, because sleep is part of learning. Memory consolidation is the process
      that turns new memories into lasting ones. During deep sleep, the brain replays what you
      studied and strengthens those connections. A tired brain is also much worse at taking in new
      facts the next day. Studying on three evenings with sleep in between beats one long night.`,
    ],
    [host, `Can a nap make up for a short night?`],
    [
      guest,
      `A nap of twenty minutes restores attention for a few hours. Longer naps reach deep
      sleep, so you wake up groggy. Nap before three in the afternoon, or you will use up the sleep
      pressure that you need at night.`,
    ],
    [host, `What about people who wake at three in the morning and cannot get back to sleep?`],
    [
      guest,
      `Waking briefly is normal, since a sleep cycle lasts about ninety minutes. The trouble
      starts when you lie there worrying, because the brain learns to link the bed with being
      awake. After about twenty minutes, get up and read in dim light until you feel sleepy. If
      insomnia lasts for months, see a doctor and ask about cognitive behavioral therapy. It works
      better than sleeping pills in the long run.`,
    ],
    [host, `If listeners remember only one thing, what should it be?`],
    [
      guest,
      `Get up at the same time every day, even on weekends. A regular waking time steadies the
      body clock, and bedtime follows by itself. Most adults need between seven and nine hours, so
      count back from your alarm.`,
    ],
    [
      host,
      `Morning light, early coffee and a steady alarm. Thank you for joining us, and good
      night.`,
    ],
  ],
};
