import { getCompleteAnswers, toggleBodyArea, toggleFeeling, type CheckInDraft } from './draft';

const COMPLETE_DRAFT: CheckInDraft = { feelings: ['tired'], note: '', bodyAreas: ['head'], need: 'rest' };

describe('toggleFeeling', () => {
  it('keeps the order of selection', () => {
    expect(toggleFeeling(['tired'], 'calm')).toEqual(['tired', 'calm']);
  });

  it('removes a selected feeling', () => {
    expect(toggleFeeling(['tired', 'calm', 'sad'], 'calm')).toEqual(['tired', 'sad']);
  });

  it('refuses a fourth feeling', () => {
    expect(toggleFeeling(['tired', 'calm', 'sad'], 'numb')).toEqual(['tired', 'calm', 'sad']);
  });
});

describe('toggleBodyArea', () => {
  it('clears the other areas for not_sure', () => {
    expect(toggleBodyArea(['head', 'chest'], 'not_sure')).toEqual(['not_sure']);
  });

  it('clears not_sure for a specific area', () => {
    expect(toggleBodyArea(['not_sure'], 'hands')).toEqual(['hands']);
  });
});

describe('getCompleteAnswers', () => {
  it.each([{ feelings: [] }, { bodyAreas: [] }, { need: null }])('returns null with %j', (missingAnswer) => {
    expect(getCompleteAnswers({ ...COMPLETE_DRAFT, ...missingAnswer })).toBeNull();
  });

  it('converts a blank note to null', () => {
    expect(getCompleteAnswers({ ...COMPLETE_DRAFT, note: '  ' })?.note).toBeNull();
  });
});
