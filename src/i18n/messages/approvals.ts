import type {Messages} from '../messageTypes';

export const approvals = {
  approveAndNext: {
    en: 'Approve and open next',
    hi: 'मंज़ूर करें और अगला खोलें',
    gu: 'મંજૂર કરો અને આગળનું ખોલો',
  },
  neededToReject: {
    en: 'Needed when you reject',
    hi: 'नामंज़ूर करने पर ज़रूरी',
    gu: 'નામંજૂર કરો ત્યારે જરૂરી',
  },
  remarkRequired: {
    en: 'Write the reason first.',
    hi: 'पहले कारण लिखें।',
    gu: 'પહેલાં કારણ લખો.',
  },
} as const satisfies Messages;
