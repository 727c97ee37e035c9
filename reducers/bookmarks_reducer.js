import {createSlice} from '@reduxjs/toolkit';
import dayjs from 'dayjs';
import {SLOTS, bookmarkIn, readLabel} from '../utils/bookmarks';
import {isPoint} from '../utils/point';

// The time travels in the action, so the reducers stay pure.
const timed = reducer => ({
    prepare: payload => ({payload: {...payload, time: dayjs().toISOString()}}),
    reducer
});

const without = (bookmarks, slot) => bookmarks.filter(bookmark => bookmark.slot !== slot);

// Filled slots only, in slot order.
const bookmarksSlice = createSlice({
    name: 'bookmarks',
    initialState: [],
    reducers: {
        bookmarkSaved: timed((bookmarks, {payload: {slot, label: text, point, time}}) => {
            const {label} = readLabel(text);
            if (!label || !SLOTS.includes(slot) || !isPoint(point)) {
                return bookmarks;
            }
            const {latitude, longitude} = point;
            const saved = {slot, label, latitude, longitude, createdAt: time, updatedAt: time};
            return [...without(bookmarks, slot), saved].sort((a, b) => a.slot - b.slot);
        }),
        bookmarkRenamed: timed((bookmarks, {payload: {slot, label: text, time}}) => {
            const bookmark = bookmarkIn(bookmarks, slot);
            const {label} = readLabel(text);
            if (bookmark && label) {
                Object.assign(bookmark, {label, updatedAt: time});
            }
        }),
        bookmarkMoved: timed((bookmarks, {payload: {slot, point, time}}) => {
            const bookmark = bookmarkIn(bookmarks, slot);
            if (bookmark && isPoint(point)) {
                const {latitude, longitude} = point;
                Object.assign(bookmark, {latitude, longitude, updatedAt: time});
            }
        }),
        bookmarkDeleted: (bookmarks, {payload: slot}) => without(bookmarks, slot),
        bookmarksCleared: () => []
    }
});

export const {bookmarkSaved, bookmarkRenamed, bookmarkMoved, bookmarkDeleted, bookmarksCleared} =
    bookmarksSlice.actions;

export default bookmarksSlice.reducer;
