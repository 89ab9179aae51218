import type { ConversationScript, Speaker } from './script';

const lead: Speaker = { role: 'Product Lead', voice: 'slt' };
const engineer: Speaker = { role: 'Engineer', voice: 'rms' };
const designer: Speaker = { role: 'Designer', voice: 'awb' };

export const meetingScript: ConversationScript = {
  title: 'Spring launch planning',
  format: 'm4a',
  turns: [
    [
      lead,
      `Good morning, both of you. We have three things to settle for the spring launch:
      onboarding, pricing and the launch date. Let's start with onboarding. Where exactly are we
      losing people?`,
    ],
    [
      engineer,
      `We lose them at step three of the setup. Four in ten new users leave when we ask
      them to connect a calendar. The other steps each lose fewer than five percent.`,
    ],
    [
      designer,
      `That matches the interviews. I spoke to twelve trial users last week, and nobody
      knew why we needed their calendar. Two of them thought that we would send invitations to
      their clients.`,
    ],
    [
      lead,
      `So we ask for the calendar before they have seen anything useful. What if it came last,
      after their first project?`,
    ],
    [
      engineer,
      `People who create a project on their first day are three times as likely to
      subscribe. The only catch is that the schedule view is empty without a calendar.`,
    ],
    [
      designer,
      `We can use that empty view to explain the benefit and offer the connection right
      there.`,
    ],
    [
      lead,
      `Good. We decided to move the calendar step to the end of onboarding and make it
      optional. How long will that take?`,
    ],
    [engineer, `It's a small change. I will move the calendar step by Friday.`],
    [designer, `And I will design the empty schedule view by Wednesday.`],
    [
      lead,
      `Next is pricing. Today we charge twelve dollars a month for each seat, with no annual
      plan. Small studios tell us that paying for each seat stops them from inviting freelancers.`,
    ],
    [
      designer,
      `I heard the same complaint about pricing. One studio shares a single password among
      six people to avoid paying for guests.`,
    ],
    [
      engineer,
      `Guests cost us almost nothing to host, because they mostly read and comment. The
      risk is that paying members downgrade themselves to guests.`,
    ],
    [
      lead,
      `Then guests can comment, but only members can create projects. I would also like an
      annual plan at a discount of twenty percent.`,
    ],
    [
      engineer,
      `I disagree about the annual plan, at least for now. Our billing system cannot refund
      part of a year, and building that would take three weeks.`,
    ],
    [
      lead,
      `That is too long to risk the launch. We agreed to make guest seats free and to postpone
      the annual plan until the summer. I will rewrite the pricing page by Monday.`,
    ],
    [designer, `Should existing customers hear about the new prices before everyone else?`],
    [
      lead,
      `Yes, because some of their bills will go down. I will email existing customers about
      free guest seats next week.`,
    ],
    [
      lead,
      `The last topic is the launch date. The plan says April seventh. Is that still
      realistic?`,
    ],
    [
      engineer,
      `The biggest risk to the launch is offline sync. When two people edit the same task
      without a connection, one edit is lost in about two percent of our tests. I need another
      week to fix that, and a week of beta testing after it.`,
    ],
    [
      designer,
      `The delay would help me too. The accessibility audit found nine problems, and the
      timeline still cannot be used with a screen reader.`,
    ],
    [
      lead,
      `Losing someone's work on the first day would hurt us more than a late launch. We decided
      to move the launch to April twenty first. How many beta testers do we have?`,
    ],
    [
      engineer,
      `We have eighty testers, but only fifteen of them use Android. I will fix the sync
      conflict and ship a beta build by April tenth.`,
    ],
    [
      designer,
      `I will recruit twenty more Android testers by the end of the month. I also need to
      fix the screen reader labels on the timeline before the beta.`,
    ],
    [
      lead,
      `We will call the launch a success if seventy percent of new users finish setup. Thank
      you both. We will check progress on Thursday.`,
    ],
  ],
};
