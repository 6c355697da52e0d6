export const ActivityAction = {
  REQUEST_SCHEDULE_EXACT_ALARM: 'android.settings.REQUEST_SCHEDULE_EXACT_ALARM',
};
export const ResultCode = { Success: -1, Canceled: 0 };

// Going back from the system's settings gives this, whatever was done there.
export const startActivityAsync = jest.fn(async (_action, _params) => ({ resultCode: ResultCode.Canceled }));
