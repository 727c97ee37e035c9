package harness;

import android.os.Handler;
import android.os.Looper;
import java.lang.management.ManagementFactory;
import java.util.ArrayList;
import java.util.List;

/** For the benchmarks. */
final class Measurements {
    static long heapBytes() {
        System.gc();
        return ManagementFactory.getMemoryMXBean().getHeapMemoryUsage().getUsed();
    }

    /** The processor time, in nanoseconds, that this much simulated time takes. */
    static long timeRun(Phone phone, long ms) {
        long before = ManagementFactory.getThreadMXBean().getCurrentThreadCpuTime();
        phone.main.run(ms);
        return ManagementFactory.getThreadMXBean().getCurrentThreadCpuTime() - before;
    }

    /** How late the last tick is in the usual loop, which works and then waits a whole interval. */
    static long repostingLoopDrift(Phone phone, long ticks, double intervalMs) {
        List<Long> times = new ArrayList<>();
        Handler handler = new Handler(Looper.getMainLooper());
        handler.post(new Runnable() {
            public void run() {
                times.add(phone.main.elapsed());
                phone.main.stall(phone.workMs);
                if (times.size() <= ticks) handler.postDelayed(this, (long) intervalMs);
            }
        });
        while (times.size() <= ticks) phone.main.run((long) intervalMs);
        return times.get((int) ticks) - times.get(0) - (long) (ticks * intervalMs);
    }
}
