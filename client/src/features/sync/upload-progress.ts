import { createStore } from 'zustand';

interface UploadProgress {
  /** Null while no job is in flight. */
  rideId: string | null;
  /** 0 to 1, over all jobs of the ride. */
  fraction: number;
}

const IDLE: UploadProgress = { rideId: null, fraction: 0 };

export function createUploadProgress() {
  const state = createStore<UploadProgress>(() => IDLE);
  let activeJob: { rideId: string; sentJobCount: number } | null = null;

  return {
    state,

    /** `queuedJobCount` includes the starting job. Returns the progress callback for its request. */
    startJob(rideId: string, queuedJobCount: number) {
      const sentJobCount = activeJob?.rideId === rideId ? activeJob.sentJobCount + 1 : 0;
      const job = { rideId, sentJobCount };
      activeJob = job;
      const totalJobCount = sentJobCount + queuedJobCount;
      state.setState({ rideId, fraction: sentJobCount / totalJobCount });

      return (jobFraction: number) => {
        // axios throttles progress events, so one can arrive after its request has ended.
        if (activeJob === job) state.setState({ fraction: (sentJobCount + jobFraction) / totalJobCount });
      };
    },

    resetProgress() {
      activeJob = null;
      state.setState(IDLE);
    },
  };
}
