package harness;

import android.content.SharedPreferences;
import java.util.HashMap;
import java.util.Map;
import java.util.Objects;

/** A kill loses whatever apply() had not yet written, which here is all of it. */
public final class Preferences implements SharedPreferences {
    int diskWrites;
    private Map<String, Object> memory = new HashMap<>(), disk = new HashMap<>();

    void processDied() { memory = new HashMap<>(disk); }

    public boolean getBoolean(String key, boolean fallback) { return (Boolean) memory.getOrDefault(key, fallback); }

    public int getInt(String key, int fallback) { return (Integer) memory.getOrDefault(key, fallback); }

    public String getString(String key, String fallback) { return (String) memory.getOrDefault(key, fallback); }

    public Editor edit() {
        return new Editor() {
            private final Map<String, Object> changes = new HashMap<>();
            private boolean clears;

            public Editor putBoolean(String key, boolean value) { return put(key, value); }

            public Editor putInt(String key, int value) { return put(key, value); }

            public Editor putString(String key, String value) { return put(key, value); }

            public Editor clear() {
                clears = true;
                return this;
            }

            public void apply() {
                if (clears) memory.clear();
                memory.putAll(changes);
                memory.values().removeIf(Objects::isNull);
            }

            public boolean commit() {
                apply();
                disk = new HashMap<>(memory);
                diskWrites++;
                return true;
            }

            private Editor put(String key, Object value) {
                changes.put(key, value);
                return this;
            }
        };
    }
}
