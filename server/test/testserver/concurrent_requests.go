package testserver

import "sync"

// CountConcurrentStatuses calls send requestCount times at once and counts the responses by status.
func CountConcurrentStatuses(requestCount int, send func(index int) Response) map[int]int {
	statuses := make([]int, requestCount)
	var requests sync.WaitGroup
	for index := range requestCount {
		requests.Go(func() { statuses[index] = send(index).Status })
	}
	requests.Wait()

	countByStatus := map[int]int{}
	for _, status := range statuses {
		countByStatus[status]++
	}
	return countByStatus
}
