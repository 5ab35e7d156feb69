package notification

import (
	"fmt"

	"spokeland/internal/db"
	"spokeland/internal/grid"
)

const (
	cellTakenTitle  = "Your cell was taken"
	anonymizedTaker = "A hidden rider"
)

// Loss is what one import took from one former owner.
type Loss struct {
	// TakerID must not reach the recipient's phone: the taker may be hidden from them.
	TakerID db.ID
	// CellID is the lost cell that the notification opens.
	CellID    grid.CellID
	CellCount int
}

// Message is a Loss worded for its recipient.
type Message struct {
	Loss
	Title string
	Body  string
}

func composeMessage(loss Loss, takerName string, isTakerVisible bool) Message {
	if !isTakerVisible {
		takerName = anonymizedTaker
	}
	body := fmt.Sprintf("%s took your square %s.", takerName, loss.CellID)
	if loss.CellCount > 1 {
		body = fmt.Sprintf("%s took %d of your squares, including %s.", takerName, loss.CellCount, loss.CellID)
	}
	return Message{Loss: loss, Title: cellTakenTitle, Body: body}
}
